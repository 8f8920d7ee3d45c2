import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useEffect, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput, View} from 'react-native';

import {AppText} from '../../../../components/AppText';
import {Button} from '../../../../components/Button';
import {FieldError} from '../../../../components/Field';
import {IconButton} from '../../../../components/IconButton';
import {SegmentedControl} from '../../../../components/SegmentedControl';
import {spacing} from '../../../../styles/tokens';
import {type BlockFormProps, MAX_LIST_ITEM_COUNT} from '../articleForm';
import {BlockTextInput} from './BlockTextInput';
import {UndoBanner} from './UndoBanner';
import {useDeletionHistory} from './useDeletionHistory';

export const ListFields = ({control, path}: BlockFormProps) => {
  const {t} = useTranslation();
  const {field: orderField} = useController({
    control,
    name: `${path}.isOrdered`,
  });
  const {field, fieldState} = useController({control, name: `${path}.items`});
  const items = field.value;
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const [focusRequest, setFocusRequest] = useState<{index: number}>();
  const {latestDeletion, recordDeletion, undoDeletion} =
    useDeletionHistory<string>((index, item) =>
      field.onChange([...items.slice(0, index), item, ...items.slice(index)]),
    );

  useEffect(() => {
    if (focusRequest) {
      inputRefs.current[focusRequest.index]?.focus();
    }
  }, [focusRequest]);

  // A line break, typed or pasted, starts a new item.
  const changeItem = (index: number, text: string) => {
    const lines = text.split(/[\r\n]+/);
    field.onChange(
      items.flatMap((item, itemIndex) => (itemIndex === index ? lines : item)),
    );
    if (lines.length > 1) {
      setFocusRequest({index: index + lines.length - 1});
    }
  };

  const addItem = () => {
    field.onChange([...items, '']);
    setFocusRequest({index: items.length});
  };

  const removeItem = (index: number, item: string) => {
    if (item.trim() !== '') {
      recordDeletion(index, item);
    }
    field.onChange(items.filter((_item, itemIndex) => itemIndex !== index));
  };

  const getItemLabel = (index: number) =>
    t('editorial.list.item', {position: index + 1});

  return (
    <>
      <SegmentedControl
        label={t('editorial.list.style')}
        options={[
          {value: 'bulleted', label: t('editorial.list.bulleted')},
          {value: 'numbered', label: t('editorial.list.numbered')},
        ]}
        value={orderField.value ? 'numbered' : 'bulleted'}
        onChange={style => orderField.onChange(style === 'numbered')}
      />
      <View>
        {items.map((item, index) => {
          const label = getItemLabel(index);
          return (
            <View key={index} style={styles.item}>
              <AppText
                variant="bodyStrong"
                color="accent"
                style={styles.marker}>
                {orderField.value ? `${index + 1}.` : '•'}
              </AppText>
              <BlockTextInput
                ref={input => {
                  inputRefs.current[index] = input;
                }}
                label={label}
                placeholder={label}
                value={item}
                onChangeText={text => changeItem(index, text)}
                style={styles.input}
              />
              <IconButton
                icon={faXmark}
                iconSize={14}
                color="textMuted"
                label={t('common.removeItem', {label})}
                onPress={() => removeItem(index, item)}
              />
            </View>
          );
        })}
        <FieldError message={fieldState.error?.message} />
        <Button
          label={t('editorial.list.addItem')}
          icon={faPlus}
          variant="text"
          isCompact
          isDisabled={items.length >= MAX_LIST_ITEM_COUNT}
          onPress={addItem}
          style={styles.addButton}
        />
      </View>
      {latestDeletion && (
        <UndoBanner
          name={getItemLabel(latestDeletion.index)}
          onUndo={undoDeletion}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.tiny,
    marginRight: -14,
  },
  marker: {minWidth: 20, paddingTop: 10},
  input: {flex: 1, paddingTop: 10},
  addButton: {alignSelf: 'flex-start', paddingHorizontal: 0},
});
