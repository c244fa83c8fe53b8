import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { OfficersOnly } from '../shared/OfficersOnly.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { MemberRoute, type MemberProps } from './MemberRoute.tsx';

/** A `MemberRoute` for a screen that members may open for themselves and officers for anyone. */
export const EditableMemberRoute = observer(function EditableMemberRoute({
  screen,
}: {
  readonly screen: ComponentType<MemberProps>;
}): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const route = <MemberRoute screen={screen} />;
  return memberId === useAlliance().actor.memberId ? route : <OfficersOnly>{route}</OfficersOnly>;
});
