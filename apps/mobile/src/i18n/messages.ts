import type { RefusalData } from '@alliance/core/records/refusal';
import { findCommand } from '@alliance/core/registry/commands';
import { t } from 'i18next';
import { validationText } from './validationText.ts';

export function getRefusalMessage({ code, values }: RefusalData): string {
  return t(`refusals.${code}`, { replace: values, defaultValue: t('refusals.unexpectedError') });
}

export function getUnsavedTitle(commandName: string | undefined): string {
  const command = findCommand(commandName ?? '');
  return command
    ? t('shell.namedChangeNotSaved', { change: t(`commands.${command.name}`) })
    : t('shell.changeNotSaved');
}

/** Turns the message of a valibot issue into text for the player. */
export function getValidationMessage(issueMessage: string): string {
  const [key = '', limit = ''] = issueMessage.split(':');
  return t(`validation.${isValidationKey(key) ? key : 'invalid'}`, { limit });
}

function isValidationKey(key: string): key is keyof typeof validationText {
  return key in validationText;
}
