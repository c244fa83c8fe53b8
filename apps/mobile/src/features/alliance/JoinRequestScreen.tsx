import { approveJoinRequest, declineJoinRequest } from '@alliance/core/alliance/joinCommands';
import { getLinkOptions } from '@alliance/core/alliance/linkOptions';
import { joinRequests, type JoinRequest } from '@alliance/core/alliance/tables';
import { members } from '@alliance/core/members/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import uniqBy from 'lodash/uniqBy.js';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { describeMember } from '../members/describeMember.ts';
import { RadioRow } from '../members/RadioRow.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export const JoinRequestScreen = observer(function JoinRequestScreen(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const storedRequest = useAlliance().view.get(joinRequests, { id: requestId });
  // The officer's own answer deletes the request before the screen has closed.
  const [answeredRequest, setAnsweredRequest] = useState<JoinRequest>();
  const request = storedRequest ?? answeredRequest;
  if (!request)
    return <NotFoundScreen title={t('alliance.requests.goneTitle')} message={t('alliance.requests.goneMessage')} />;

  async function answerRequest(submit: () => Promise<boolean>): Promise<void> {
    setAnsweredRequest(request);
    if (await submit()) goBack();
    else setAnsweredRequest(undefined);
  }
  return <RequestReview request={request} onAnswer={answerRequest} />;
});

interface RequestReviewProps {
  readonly request: JoinRequest;
  readonly onAnswer: (submit: () => Promise<boolean>) => Promise<void>;
}

const RequestReview = observer(function RequestReview({ request, onAnswer }: RequestReviewProps): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const { confirm } = useDialogs();
  const { name, id: joinRequestId } = request;
  const options = getLinkOptions(alliance.view.list(members), alliance.actor, name);
  const [newMemberId] = useState(alliance.createId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [memberId, setMemberId] = useState(options.sameName?.id ?? (options.canCreate ? newMemberId : undefined));
  const selectedMembers = options.linkable.filter((member) => member.id === memberId);
  const offeredMembers = uniqBy([...options.suggested, ...selectedMembers], (member) => member.id);

  async function approveRequest(): Promise<boolean> {
    if (!memberId || !(await alliance.submit(approveJoinRequest, { joinRequestId, memberId }))) return false;
    showToast({ kind: 'success', title: t('alliance.requests.approved', { name }) });
    return true;
  }
  async function declineRequest(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('alliance.requests.declineTitle', { name }),
      message: t('alliance.requests.declineMessage'),
      confirmLabel: t('alliance.requests.decline'),
      isDestructive: true,
    });
    return isConfirmed && alliance.submit(declineJoinRequest, { joinRequestId });
  }

  const footer = (
    <>
      {alliance.isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      <Row>
        <Button
          label={t('alliance.requests.decline')}
          variant="secondary"
          fills
          isDisabled={alliance.isOffline}
          onPress={() => onAnswer(declineRequest)}
        />
        <Button
          label={t('alliance.requests.approve')}
          fills
          isDisabled={alliance.isOffline || !memberId}
          onPress={() => onAnswer(approveRequest)}
        />
      </Row>
    </>
  );
  return (
    <Screen header={<StackHeader title={t('alliance.requests.screenTitle')} />} footer={footer}>
      <HeroCard color="accent">
        <Text variant="label" color="accent">
          {formatLocalDayAndTime(request.requestedAt, alliance.clock.observeMinute())}
        </Text>
        <Text variant="title">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {t('alliance.requests.verifyHint')}
        </Text>
      </HeroCard>
      {options.obstacle && (
        <Banner icon={TriangleAlert} color="accent" message={t(`alliance.requests.${options.obstacle}`, { name })} />
      )}
      <Section title={t('alliance.requests.linkTo')}>
        <RowGroup>
          {offeredMembers.map((member) => (
            <RadioRow
              key={member.id}
              title={member.name}
              subtitle={describeMember(member)}
              leading={<Avatar name={member.name} />}
              isSelected={member.id === memberId}
              onSelect={() => setMemberId(member.id)}
            />
          ))}
          {options.canCreate && (
            <RadioRow
              title={t('alliance.requests.newMember')}
              subtitle={t('alliance.requests.newMemberDetail', { name })}
              leading={<IconTile icon={UserPlus} color="train" />}
              isSelected={memberId === newMemberId}
              onSelect={() => setMemberId(newMemberId)}
            />
          )}
          <ListRow
            title={t('alliance.requests.otherMember')}
            leading={<IconTile icon={Search} color="textSecondary" />}
            onPress={() => setIsPickerOpen(true)}
          />
        </RowGroup>
        <Footnote>{t('alliance.requests.linkHint')}</Footnote>
      </Section>
      {isPickerOpen && (
        <MemberPicker
          title={t('alliance.requests.pickerTitle', { name })}
          members={options.linkable}
          getSubtitle={describeMember}
          onSelect={(member) => setMemberId(member.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
});
