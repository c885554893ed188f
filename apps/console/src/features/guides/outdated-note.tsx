import type { TranslatedPart } from '@fault-tracker/contract';
import { Alert, Button, Group } from '@mantine/core';

import { languageName } from '../../core/format';
import { outdatedLanguages } from './editing';
import type { PartFormProps } from './part-form';

/** Says which translations are outdated. The one on screen can be confirmed. */
export function OutdatedNote<Part extends TranslatedPart>({
  part,
  language,
  onChange,
}: PartFormProps<Part> & { part: Part }) {
  const outdated = outdatedLanguages([part]);
  if (outdated.length === 0) return null;
  const confirm = () => {
    const confirmed = { ...part.translations[language], outdated: false };
    const translations = { ...part.translations, [language]: confirmed };
    onChange({ translations } as Partial<Part>);
  };
  return (
    <Alert
      color="orange"
      role="status"
      title={`Outdated: ${outdated.map(languageName).join(', ')}`}
    >
      <Group justify="space-between">
        The English has changed. The app shows English here until you choose the
        language under “Texts in”, check the translation and confirm it.
        {outdated.includes(language) && (
          <Button variant="default" onClick={confirm}>
            Confirm {languageName(language)}
          </Button>
        )}
      </Group>
    </Alert>
  );
}
