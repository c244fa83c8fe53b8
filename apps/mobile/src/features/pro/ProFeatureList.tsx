import { t } from 'i18next';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PRO_FEATURE_STYLES, type ProFeature } from './proFeatures.ts';

export function ProFeatureList({ features }: { readonly features: readonly ProFeature[] }): ReactElement {
  return (
    <RowGroup>
      {features.map((feature) => (
        <ListRow
          key={feature}
          title={t(`pro.features.${feature}.title`)}
          subtitle={t(`pro.features.${feature}.message`)}
          leading={<IconTile {...PRO_FEATURE_STYLES[feature]} />}
        />
      ))}
    </RowGroup>
  );
}
