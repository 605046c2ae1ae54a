import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationSettings } from '../../domain/models';
import type { Tone } from '../../theme';
import { FieldMessage, RowGroup, SectionHeader, SwitchRow, type IconName } from '../ui';

interface SwitchDefinition {
  name: keyof NotificationSettings;
  icon: IconName;
  tone: Tone;
}

const KIND_SWITCHES: SwitchDefinition[] = [
  { name: 'isGateChangeEnabled', icon: 'swap-horizontal', tone: 'flight' },
  { name: 'isStatusChangeEnabled', icon: 'time', tone: 'warning' },
  { name: 'isCancellationEnabled', icon: 'close-circle', tone: 'error' },
  { name: 'isCheckinOpenEnabled', icon: 'ticket', tone: 'success' },
];

const EMAIL_SWITCH: SwitchDefinition = { name: 'isEmailEnabled', icon: 'mail', tone: 'hotel' };

interface NotificationSwitchesProps {
  settings: NotificationSettings;
  isDisabled: boolean;
  onChange: (settings: NotificationSettings) => void;
}

export function NotificationSwitches({
  settings,
  isDisabled,
  onChange,
}: NotificationSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const renderSwitch = ({ name, icon, tone }: SwitchDefinition) => (
    <SwitchRow
      key={name}
      icon={icon}
      tone={tone}
      label={t(`alerts.settings.${name}.title`)}
      description={t(`alerts.settings.${name}.description`)}
      value={settings[name]}
      isDisabled={isDisabled}
      onChange={(value) => onChange({ ...settings, [name]: value })}
    />
  );
  return (
    <>
      <SectionHeader variant="overline" title={t('alerts.settings.kindsSection')} />
      <RowGroup>{KIND_SWITCHES.map(renderSwitch)}</RowGroup>
      <SectionHeader variant="overline" title={t('alerts.settings.emailSection')} />
      <RowGroup>{renderSwitch(EMAIL_SWITCH)}</RowGroup>
      <FieldMessage hint={t('alerts.settings.deliveryNote')} />
    </>
  );
}
