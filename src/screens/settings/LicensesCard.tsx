import { useState } from 'react';
import licenseFiles from '../../../assets/licenses/texts.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { commonText } from '../../i18n/common';
import { licenseText, settingsText } from '../../i18n/settings';
import { ActionRow, SettingsCard } from './SettingsRows';

type LicenseId = keyof typeof licenseFiles;

const LICENSE_IDS = Object.keys(licenseFiles) as LicenseId[];

/** Splits hard-wrapped text at its blank and ruled lines, so that it wraps to the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .split(/^[\s-]*$/m)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

export function LicensesCard() {
  const [licenseId, setLicenseId] = useState(LICENSE_IDS[0]);
  const [isReading, setIsReading] = useState(false);
  const closeDialog = () => setIsReading(false);

  function openLicense(id: LicenseId) {
    setLicenseId(id);
    setIsReading(true);
  }

  return (
    <>
      <SettingsCard title={settingsText.licensesSection}>
        {LICENSE_IDS.map(id => (
          <ActionRow
            key={id}
            title={licenseText[id].name}
            detail={licenseText[id].license}
            accessibleLabel={settingsText.licenseLabel(licenseText[id].name)}
            icon="chevron-right"
            onPress={() => openLicense(id)}
          />
        ))}
      </SettingsCard>
      <Dialog
        isVisible={isReading}
        title={licenseText[licenseId].name}
        onClose={closeDialog}
        actions={<Button label={commonText.close} variant="text" onPress={closeDialog} />}
      >
        {splitParagraphs(licenseFiles[licenseId]).map((paragraph, index) => (
          <AppText key={index} variant="detail" color="textSecondary">
            {paragraph}
          </AppText>
        ))}
      </Dialog>
    </>
  );
}
