import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { Screen } from '../../components/Screen';
import { commonText } from '../../i18n/common';
import { settingsText } from '../../i18n/settings';
import { LicensesCard } from './LicensesCard';
import { PreferencesCard } from './PreferencesCard';
import { RecordsCard } from './RecordsCard';
import { PlainRow, SettingsCard, ValueRow } from './SettingsRows';

export function SettingsScreen() {
  return (
    <Screen title={settingsText.title} leading="menu">
      <PreferencesCard />
      <RecordsCard />
      <SettingsCard title={settingsText.privacySection}>
        {settingsText.privacy.map(item => (
          <PlainRow key={item.title}>
            <IconRow {...item} />
          </PlainRow>
        ))}
      </SettingsCard>
      <SettingsCard title={settingsText.aboutSection}>
        <ValueRow title={settingsText.version} value={version} />
        <PlainRow>
          <AppText variant="detail" color="textSecondary">
            {commonText.practiceNotice}
          </AppText>
        </PlainRow>
      </SettingsCard>
      <LicensesCard />
    </Screen>
  );
}
