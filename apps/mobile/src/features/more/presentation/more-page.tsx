import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/core/app-version';
import { Button, Column, ListRow, Page, Text } from '@/core/components';
import { useServerUrl } from '@/core/session';
import { useOrgConfig, useUser } from '@/core/sync';
import { dotted } from '@/core/translations';
import { OffDutySwitch } from '@/features/alerts/presentation/off-duty-switch';
import { openFeedbackOn } from '@/features/feedback/presentation/use-open-feedback';
import { useSignOut } from '@/features/unsent/presentation/use-sign-out';

import { LanguageChoice } from './language-choice';

const LINKS = [
  { title: 'support', icon: Phone, path: '/support' },
  { title: 'common:action.logbook', icon: NotebookPen, path: '/logbook' },
  { title: 'common:action.documents', icon: BookOpen, path: '/documents' },
  { title: 'points:atRisk.title', icon: TrendingUp, path: '/points-at-risk' },
  { title: 'sync:unsent.title', icon: CloudUpload, path: '/unsent' },
  { title: 'notifications', icon: Bell, path: '/notifications' },
  { title: 'auth:change.title', icon: KeyRound, path: '/change-password' },
] as const;

export function MorePage() {
  const { t } = useTranslation([
    'more',
    'auth',
    'common',
    'plannedWork',
    'points',
    'sync',
  ]);
  const user = useUser();
  const organisation = useOrgConfig();
  const serverUrl = useServerUrl();
  const signOut = useSignOut();
  return (
    <Page tab title={t('common:tabs.more')} subtitle={organisation?.name}>
      <Column>
        <ListRow
          icon={UserRound}
          title={user.displayName}
          subtitle={dotted(t(`common:role.${user.role}`), user.email)}
        />
        <OffDutySwitch />
        {user.role === 'manager' && (
          <ListRow
            icon={HardHat}
            tone="action"
            title={t('plannedWork:title')}
            onPress={() => router.push('/planned-work')}
          />
        )}
        {LINKS.map(({ title, icon, path }) => (
          <ListRow
            key={path}
            icon={icon}
            tone="action"
            title={t(title)}
            onPress={() => router.push(path)}
          />
        ))}
        <ListRow
          icon={MessageSquare}
          tone="action"
          title={t('feedback')}
          subtitle={t('feedbackHint')}
          onPress={() => openFeedbackOn('/more')}
        />
      </Column>
      <LanguageChoice />
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('signOut')}
        onPress={signOut}
      />
      <Text variant="caption" muted centered selectable>
        {dotted(t('version', { version: APP_VERSION }), serverUrl)}
      </Text>
    </Page>
  );
}
