import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { accountText } from '../../i18n/account';

export function SyncScopeCard() {
  return (
    <Card>
      <AppText variant="overline" color="textSecondary" role="heading">
        {accountText.scope.heading}
      </AppText>
      {accountText.scope.items.map(item => (
        <IconRow key={item.title} {...item} />
      ))}
    </Card>
  );
}
