import { findCommand } from '@alliance/core/registry/commands';
import { formatScoreInput } from '@alliance/core/scores/formatScoreInput';
import { t } from 'i18next';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getRefusalMessage, getUnsavedTitle } from '../../i18n/messages.ts';
import type { StoredCommand } from '../../sync/ReplicaStorage.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from './contexts.ts';

export const UnsavedChangesScreen = observer(function UnsavedChangesScreen(): ReactElement {
  const { refusedCommands } = useAlliance();
  return (
    <Screen header={<StackHeader title={t('shell.unsaved.title')} />}>
      {refusedCommands.map((command) => (
        <RefusedCommandCard key={command.sequence} command={command} />
      ))}
      {refusedCommands.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          color="success"
          title={t('shell.unsaved.emptyTitle')}
          message={t('shell.unsaved.emptyMessage')}
        />
      )}
    </Screen>
  );
});

const RefusedCommandCard = observer(function RefusedCommandCard({
  command,
}: {
  readonly command: StoredCommand;
}): ReactElement {
  const alliance = useAlliance();
  const copyText = useCopyText();
  const typedText = findCommand(command.name)?.getTypedText(command.input);
  return (
    <Card>
      <Row gap={spacing.card}>
        <IconTile icon={TriangleAlert} color="danger" />
        <Column gap={2} fills>
          <Text variant="bodyStrong">{getUnsavedTitle(command.name)}</Text>
          <Text variant="caption" color="textSecondary">
            {command.refusal && getRefusalMessage(command.refusal)}
          </Text>
        </Column>
      </Row>
      {typedText ? <Text selectable>{typedText}</Text> : null}
      <Row wraps>
        <Button label={t('common.retry')} variant="secondary" isSmall onPress={() => alliance.resubmit(command)} />
        {typedText ? (
          <Button label={t('shell.unsaved.copyText')} variant="secondary" isSmall onPress={() => copyText(typedText)} />
        ) : null}
        {formatScoreInput(alliance.view, command.input).map(({ category, text }) => (
          <Button
            key={category}
            label={t('shell.unsaved.copyScores', { category: t(`scores.categories.${category}`) })}
            variant="secondary"
            isSmall
            onPress={() => copyText(text)}
          />
        ))}
        <Button
          label={t('shell.unsaved.dismiss')}
          variant="link"
          isSmall
          onPress={() => alliance.dismissRefusal(command)}
        />
      </Row>
    </Card>
  );
});
