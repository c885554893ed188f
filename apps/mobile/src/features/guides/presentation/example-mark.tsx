import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/core/components';

export function ExampleMark() {
  const { t } = useTranslation('guides');
  return (
    <Row>
      <Badge icon={FlaskConical} label={t('example')} />
    </Row>
  );
}
