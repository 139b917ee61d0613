import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/Toast';
import { permissionText } from '../../i18n/take';
import { useAppModel } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';

export function PermissionScreen({ navigation }: RootScreenProps<'Permission'>) {
  const { microphonePermission, lifecycle } = useAppModel().services;
  const { isShort } = useLayout();
  const [status, setStatus] = useState<'unasked' | 'denied' | 'granted'>('unasked');
  const isDenied = status === 'denied';

  // The singer may have granted access in the system settings.
  useEffect(
    () =>
      lifecycle.subscribe(async state => {
        if (state === 'active' && (await microphonePermission.isGranted())) {
          setStatus('granted');
        }
      }),
    [lifecycle, microphonePermission],
  );

  useEffect(() => {
    if (status === 'granted') {
      navigation.replace('Ready');
    }
  }, [navigation, status]);

  async function requestAccess() {
    setStatus((await microphonePermission.request()) ? 'granted' : 'denied');
  }

  function openSettings() {
    return microphonePermission
      .openSettings()
      .catch(() => showErrorToast(permissionText.openSettingsFailed));
  }

  return (
    <Screen
      title={permissionText.title}
      leading="back"
      footer={
        isDenied ? (
          <Button label={permissionText.openSettings} icon="settings" onPress={openSettings} />
        ) : (
          <Button label={permissionText.allow} onPress={requestAccess} />
        )
      }
    >
      <View style={styles.introduction}>
        <IconTile
          name={isDenied ? 'mic-off' : 'mic'}
          tone={isDenied ? 'danger' : 'accent'}
          size={isShort ? 64 : 104}
        />
        <AppText variant="headline" role="heading" align="center">
          {isDenied ? permissionText.deniedHeadline : permissionText.requestHeadline}
        </AppText>
        <AppText align="center">
          {isDenied ? permissionText.deniedMessage : permissionText.requestMessage}
        </AppText>
      </View>
      <Card>
        {permissionText.promises.map(promise => (
          <IconRow key={promise.title} {...promise} />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.chip,
  },
});
