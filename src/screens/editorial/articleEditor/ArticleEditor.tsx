import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EditorScreen} from '../../../components/EditorScreen';
import {FormTextField} from '../../../components/FormTextField';
import {ListRow} from '../../../components/ListRow';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {ArticleResponse} from '../../../lib/api/generated';
import {ARTICLE_KINDS} from '../../../lib/domain/articles';
import {useSheet} from '../../../lib/hooks/useSheet';
import {type ArticleEdit, createEdit} from '../articleEdits';
import {ARTICLE_LIMITS, type ArticleForm} from './articleForm';
import {BlockList} from './blocks/BlockList';
import {ConflictSheet} from './ConflictSheet';
import {PhotoField} from './PhotoField';
import {PublishBar} from './PublishBar';
import {useArticleEditor} from './useArticleEditor';

interface ArticleFieldsProps {
  form: ArticleForm;
}

/** With neither prop, the editor starts a new article. Later changes of the props are ignored. */
interface ArticleEditorProps {
  article?: ArticleResponse;
  restoredEdit?: ArticleEdit;
}

const ArticleFields = ({form}: ArticleFieldsProps) => {
  const {t} = useTranslation();
  const {control} = form;
  const {field: kindField} = useController({control, name: 'kind'});

  return (
    <>
      <PhotoField
        control={control}
        name="coverPhotoId"
        changeLabel={t('editorial.photo.changeCover')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editorial.field.title')}
        characterLimit={ARTICLE_LIMITS.title.maxLength}
      />
      <SegmentedControl
        label={t('editorial.field.kind')}
        options={ARTICLE_KINDS.map(value => ({
          value,
          label: t(`articles.kind.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <BlockList form={form} />
      <FormTextField
        control={control}
        name="relatedPattern"
        label={t('editorial.field.relatedPattern')}
        hint={t('editorial.field.relatedPatternHint')}
        autoCapitalize="words"
      />
    </>
  );
};

export const ArticleEditor = ({article, restoredEdit}: ArticleEditorProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteSheet = useSheet();
  const [initialEdit] = useState(() => restoredEdit ?? createEdit(article));
  const editor = useArticleEditor(initialEdit, restoredEdit !== undefined);
  const {form} = editor;
  const isNew = initialEdit.baseRevision === null;

  const openPreview = () =>
    navigation.navigate('ArticlePreview', {
      article: cloneDeep(form.getValues()),
    });

  return (
    <EditorScreen
      title={t(isNew ? 'editorial.newArticle' : 'editorial.editArticle')}
      hasChanges={editor.hasChanges}
      isSaveDisabled={editor.isBusy}
      onSave={() => editor.saveArticle(initialEdit.baseRevision)}
      onDiscard={editor.deleteStoredEdit}>
      <View style={[styles.form, editor.isBusy && styles.busyForm]}>
        <ScreenScrollView>
          {restoredEdit && (
            <Banner
              icon={faClockRotateLeft}
              tone="primary"
              message={t('editorial.restored')}
            />
          )}
          <ArticleFields form={form} />
          {!isNew && (
            <Card>
              <ListRow
                title={t('editorial.delete.action')}
                icon={faTrash}
                trailing={null}
                isDestructive
                onPress={deleteSheet.open}
              />
            </Card>
          )}
        </ScreenScrollView>
        <PublishBar control={form.control} onPreview={openPreview} />
      </View>
      <ConflictSheet
        controller={editor.conflictSheet}
        onSave={editor.saveArticle}
      />
      <ConfirmSheet
        controller={deleteSheet}
        title={t('editorial.delete.title')}
        message={t('editorial.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={editor.deleteArticle}
      />
    </EditorScreen>
  );
};

const styles = StyleSheet.create({
  form: {flex: 1},
  // A change during a request would be lost when the editor closes.
  busyForm: {pointerEvents: 'none'},
});
