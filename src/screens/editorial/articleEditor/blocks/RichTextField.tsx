import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldError} from '../../../../components/Field';
import {
  applyFormat,
  expandSelection,
  getRangeFormat,
  joinSpans,
  PLAIN_FORMAT,
  replaceText,
  type TextFormat,
  type TextRange,
} from '../../../../lib/domain/richText';
import {useSheet} from '../../../../lib/hooks/useSheet';
import {useToast} from '../../../../lib/hooks/useToast';
import type {ArticleFormControl} from '../articleForm';
import {BlockTextInput} from './BlockTextInput';
import {FormatChips, FormatToolbar} from './FormatToolbar';
import {LinkSheet} from './LinkSheet';

interface RichTextFieldProps {
  control: ArticleFormControl;
  name: `bodyJson.${number}.${'spans' | 'answer'}`;
  label: string;
  placeholder: string;
}

export const RichTextField = ({
  control,
  name,
  label,
  placeholder,
}: RichTextFieldProps) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const linkSheet = useSheet<TextRange>();
  const {field, fieldState} = useController({control, name});
  const [selection, setSelection] = useState<TextRange>({start: 0, end: 0});
  // The toolbar stays after a blur, because hiding it would move the next field under the finger.
  const [hasToolbar, setHasToolbar] = useState(false);

  const spans = field.value;
  const text = joinSpans(spans);
  const selectedRange = expandSelection(text, selection);
  const selectedFormat = selectedRange
    ? getRangeFormat(spans, selectedRange)
    : PLAIN_FORMAT;
  const linkRange = linkSheet.payload;

  const formatRange = (range: TextRange, format: Partial<TextFormat>) =>
    field.onChange(applyFormat(spans, range, format));

  const handleFormatPress = (attribute: keyof TextFormat) => {
    if (!selectedRange) {
      showToast(t('editorial.format.selectFirst'));
    } else if (attribute === 'url') {
      linkSheet.open(selectedRange);
    } else {
      formatRange(selectedRange, {[attribute]: !selectedFormat[attribute]});
    }
  };

  return (
    <>
      <BlockTextInput
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={newText => field.onChange(replaceText(spans, newText))}
        onFocus={() => setHasToolbar(true)}
        onSelectionChange={event => setSelection(event.nativeEvent.selection)}
      />
      <FieldError message={fieldState.error?.message} />
      {hasToolbar && (
        <FormatToolbar format={selectedFormat} onPress={handleFormatPress} />
      )}
      <FormatChips
        spans={spans}
        onClear={range => formatRange(range, PLAIN_FORMAT)}
      />
      {linkRange && (
        <LinkSheet
          controller={linkSheet}
          initialUrl={selectedFormat.url}
          onSave={url => formatRange(linkRange, {url})}
        />
      )}
    </>
  );
};
