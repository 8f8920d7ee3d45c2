import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '../../../../components/Button';
import {FormTextField} from '../../../../components/FormTextField';
import {Sheet} from '../../../../components/Sheet';
import {limits} from '../../../../lib/api/generatedLimits';
import {
  createParsedSchema,
  createTextSchema,
} from '../../../../lib/domain/fieldSchemas';
import {parseHttpsUrl} from '../../../../lib/domain/httpsUrls';
import type {SheetController} from '../../../../lib/hooks/useSheet';

interface LinkSheetProps {
  controller: SheetController;
  initialUrl: string | null;
  /** A blank address saves null, which removes the link. */
  onSave: (url: string | null) => void;
}

const createLinkSchema = (t: TFunction) =>
  z.object({
    url: createTextSchema(t, limits.TextSpan.url).pipe(
      createParsedSchema(parseHttpsUrl, t('editorial.link.invalid')),
    ),
  });

/** Render it only while `controller` is open, so that each opening starts a new form. */
export const LinkSheet = ({controller, initialUrl, onSave}: LinkSheetProps) => {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {url: initialUrl ?? ''},
    resolver: zodResolver(createLinkSchema(t)),
  });

  const handleSave = form.handleSubmit(({url}) => {
    onSave(url);
    controller.close();
  });

  return (
    <Sheet
      controller={controller}
      title={t('editorial.format.url')}
      footer={<Button label={t('editorial.link.save')} onPress={handleSave} />}>
      <FormTextField
        control={form.control}
        name="url"
        label={t('editorial.link.address')}
        hint={t(
          initialUrl ? 'editorial.link.removalHint' : 'editorial.link.hint',
        )}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
};
