import { MAX_LABEL_LENGTH, type BuildingId } from '@alliance/core/plans/maps';
import { setBuildingLabel } from '@alliance/core/plans/planCommands';
import { limitInsertion } from '@alliance/core/text/characters';
import { t } from 'i18next';
import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { TextField } from '../../ui/TextField.tsx';
import { useAlliance } from '../shell/contexts.ts';

const SAVE_DELAY_MILLISECONDS = 400;

interface LabelFieldProps {
  readonly matchId: string;
  readonly buildingId: BuildingId;
  readonly initialLabel: string;
  readonly onDone: () => void;
}

/** Saves after each pause in typing, and when it unmounts. */
export function LabelField({ matchId, buildingId, initialLabel, onDone }: LabelFieldProps): ReactElement {
  const alliance = useAlliance();
  const [text, setText] = useState(initialLabel);
  const saveLabel = useMemo(
    () =>
      debounce((label: string) => {
        void alliance.submit(setBuildingLabel, { matchId, buildingId, label });
      }, SAVE_DELAY_MILLISECONDS),
    [alliance, matchId, buildingId],
  );
  useEffect(() => () => saveLabel.flush(), [saveLabel]);

  function changeText(editedText: string): void {
    const label = limitInsertion(text, editedText, MAX_LABEL_LENGTH);
    setText(label);
    saveLabel(label);
  }

  const usualName = t(`plans.shortNames.${buildingId}`);
  return (
    <TextField
      label={t('plans.post.label')}
      hint={t('plans.post.labelHint', { limit: MAX_LABEL_LENGTH, name: usualName })}
      placeholder={usualName}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={onDone}
      returnKeyType="done"
      autoCorrect={false}
      autoFocus
    />
  );
}
