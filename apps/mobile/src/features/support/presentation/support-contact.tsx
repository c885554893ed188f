import {
  type Alarm,
  phoneLinkOf,
  type SupportChannel,
} from '@fault-tracker/contract';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
  Section,
  Text,
} from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useOrgConfig } from '@/core/sync';
import { useServices } from '@/wiring';

import { mailLinkOf, summaryText } from '../domain/mail-link';
import { ContactRow } from './contact-row';
import { useCopy, useOpenLink } from './use-links';
import { useSupportSummary } from './use-support-summary';

interface SupportContactProps {
  alarm: Alarm | undefined;
  /** The steps of a guide that were already tried. */
  steps: string[];
}

/** How to reach support, and what to tell them. */
export function SupportContact({ alarm, steps }: SupportContactProps) {
  const { t } = useTranslation('support');
  const config = useOrgConfig();
  const summary = useSupportSummary(alarm, steps);
  const copy = useCopy();
  const { supportPhone = '', supportEmail = '', contacts = [] } = config ?? {};
  const omissionNote = (count: number) => t('summary.omitted', { count });

  return (
    <>
      {!!supportPhone && (
        <Channel
          channel="call"
          alarm={alarm}
          value={supportPhone}
          linkOf={() => phoneLinkOf(supportPhone)}
        />
      )}
      {contacts.length > 0 && (
        <Column>
          {contacts.map((contact, index) => (
            <ContactRow key={index} {...contact} />
          ))}
        </Column>
      )}
      {!!supportEmail && (
        <Channel
          channel="email"
          alarm={alarm}
          value={supportEmail}
          linkOf={() => mailLinkOf(supportEmail, summary, omissionNote)}
        />
      )}
      {!(supportPhone || supportEmail) && (
        <Banner
          tone="major"
          icon={Info}
          title={t(config ? 'notSet.title' : 'notLoaded.title')}
          message={t(config ? 'notSet.message' : 'notLoaded.message')}
        />
      )}
      <Section title={t('summary.title')}>
        <Card>
          {summary.facts.map((fact) => (
            <Text key={fact} selectable>
              {fact}
            </Text>
          ))}
          {summary.steps.length > 0 && (
            <Text strong>{summary.stepsHeading}</Text>
          )}
          {summary.steps.map((step) => (
            <Text key={step} selectable>
              {step}
            </Text>
          ))}
          <Button
            compact
            variant="raised"
            icon={Copy}
            label={t('summary.copy')}
            onPress={() => void copy(summaryText(summary))}
          />
        </Card>
      </Section>
    </>
  );
}

interface ChannelProps {
  channel: SupportChannel;
  alarm: Alarm | undefined;
  value: string;
  linkOf: () => string | null;
}

/** The value is always in sight: a browser cannot tell that it has no dialler. */
function Channel({ channel, alarm, value, linkOf }: ChannelProps) {
  const { t } = useTranslation('support');
  const { enqueue } = useServices();
  const showFailure = useFailureNotice(t('notNoted'));
  const copy = useCopy();
  const open = useOpenLink();

  const start = async () => {
    if (!(await open(channel, linkOf(), value)) || !alarm) return;
    const alarmId = alarm.id;
    showFailure(await enqueue({ kind: 'contact_support', alarmId, channel }));
  };

  return (
    <Card>
      <Row>
        <Column fill>
          <Text selectable strong>
            {value}
          </Text>
        </Column>
        <IconButton
          icon={Copy}
          label={t(`${channel}.copy`)}
          onPress={() => void copy(value)}
        />
      </Row>
      <Button
        icon={channel === 'call' ? Phone : Mail}
        variant={channel === 'call' ? 'primary' : 'raised'}
        label={t(`${channel}.start`)}
        onPress={() => void start()}
      />
    </Card>
  );
}
