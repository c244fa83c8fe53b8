import { t } from 'i18next';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { SCAN_KIND_STYLES } from './scanKinds.ts';
import { FooterNote } from './ScanNotices.tsx';
import { TargetPeriodFields } from './TargetPeriodFields.tsx';
import type { ScanStepProps } from './useImagePicker.ts';

interface PickStepProps extends ScanStepProps {
  /** Opens the next step of a guided sequence. */
  readonly onSkip?: () => void;
}

export const PickStep = observer(function PickStep({ draft, picker, onSkip }: PickStepProps): ReactElement {
  const { kind } = draft.state.target;
  const { icon, color } = SCAN_KIND_STYLES[kind];
  const isMail = kind === 'resultsMail';
  const instructions = [
    t(`scans.instructions.${kind}`),
    t(isMail ? 'scans.pick.mailTip' : 'scans.pick.scrollTip'),
    t('scans.pick.reviewTip'),
  ];
  return (
    <>
      <ScrollArea>
        <HeroCard color={color}>
          <IconTile icon={icon} color={color} size={44} />
          <Text role="heading" variant="title">
            {t(`scans.kinds.${kind}`)}
          </Text>
          {instructions.map((instruction, index) => (
            <Row key={instruction} align="flex-start" gap={spacing.card}>
              <Text variant="number" color={color}>
                {index + 1}
              </Text>
              <Column fills>
                <Text color="textSecondary">{instruction}</Text>
              </Column>
            </Row>
          ))}
        </HeroCard>
        <TargetPeriodFields draft={draft} />
        {onSkip && <Button label={t('scans.pick.skipStep')} variant="link" onPress={onSkip} />}
      </ScrollArea>
      <Footer>
        <Button
          label={t('scans.pick.crop')}
          icon={Crop}
          variant="secondary"
          isDisabled={!picker.canPick}
          onPress={picker.pickCroppedImage}
        />
        <Button
          label={t(isMail ? 'scans.pick.chooseOne' : 'scans.pick.choose')}
          icon={Images}
          isDisabled={!picker.canPick}
          onPress={picker.pickImages}
        />
        <FooterNote />
      </Footer>
    </>
  );
});
