import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';

/** Below this width, divided by the text scale, a name no longer fits between an avatar and a wide action. */
const MIN_WIDE_ACTION_WIDTH = 360;

interface MemberRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  readonly member: { readonly name: string };
  /** Leaves out the avatar on a narrow screen. */
  readonly hasWideAction?: boolean;
}

export function MemberRow({ member, hasWideAction, ...rowProps }: MemberRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = !hasWideAction || width / fontScale >= MIN_WIDE_ACTION_WIDTH;
  return <ListRow title={member.name} leading={hasAvatar && <Avatar name={member.name} />} {...rowProps} />;
}
