import { createGridSurface, createImageSurface, type Surface } from '@alliance/core/hive/surface';
import { hiveImages, hivePins } from '@alliance/core/hive/tables';
import type { RecordView } from '@alliance/core/records/recordStore';

/** Returns the surface of `kind`, or the grid when the alliance has no image. */
export function getSurface(view: RecordView, kind: Surface['kind']): Surface {
  const pins = view.list(hivePins);
  const image = view.get(hiveImages, {});
  return image && kind === 'image' ? createImageSurface(pins, image) : createGridSurface(pins);
}
