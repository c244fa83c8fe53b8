import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar.tsx';
import { ListRow, type ListRowProps } from '../../ui/ListRow.tsx';

export function MemberRow({
  member,
  ...rowProps
}: Omit<ListRowProps, 'title' | 'leading'> & { readonly member: { readonly name: string } }): ReactElement {
  return <ListRow title={member.name} leading={<Avatar name={member.name} />} {...rowProps} />;
}
