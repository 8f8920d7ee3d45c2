import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import cloneDeep from 'lodash/cloneDeep';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {EditorScreen} from '../../../components/EditorScreen';
import {ListRow} from '../../../components/ListRow';
import {PhotoPickerSheets} from '../../../components/PhotoPickerSheets';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {useSheet} from '../../../lib/hooks/useSheet';
import {useCloseEditor} from '../../../navigation/useCloseEditor';
import {ArticleFields} from './ArticleFields';
import {ConflictSheet} from './ConflictSheet';
import {PublishBar} from './PublishBar';
import {useArticleEditor} from './useArticleEditor';
import type {ArticleFormSource} from './useArticleForm';
import {useArticlePhotoPicker} from './useArticlePhotoPicker';
import {useRelativeScroll} from './useRelativeScroll';

export const ArticleEditor = ({article, restoredEdit}: ArticleFormSource) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const closeEditor = useCloseEditor();
  const deleteSheet = useSheet();
  const editor = useArticleEditor({article, restoredEdit});
  const {form, isNew} = editor;
  const picker = useArticlePhotoPicker();
  const {scrollBy, scrollViewProps} = useRelativeScroll();
  const isBusy = editor.isSending || picker.importCount > 0;

  const openPreview = () =>
    navigation.navigate('ArticlePreview', {
      article: cloneDeep(form.getValues()),
    });

  return (
    <EditorScreen
      title={t(isNew ? 'editorial.newArticle' : 'editorial.editArticle')}
      hasChanges={editor.hasChanges}
      isSaveDisabled={isBusy}
      isSending={editor.isSending}
      discardAlternative={{
        label: t('editorial.finishLater'),
        onPress: closeEditor,
      }}
      onSave={editor.saveArticle}
      onDiscard={editor.discardChanges}>
      <View style={[styles.form, isBusy && styles.busyForm]}>
        <ScreenScrollView {...scrollViewProps}>
          {restoredEdit && (
            <Banner
              icon={faClockRotateLeft}
              tone="primary"
              message={t('editorial.restored')}
            />
          )}
          <ArticleFields form={form} picker={picker} scrollBy={scrollBy} />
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
      <PhotoPickerSheets picker={picker} />
      <ConflictSheet
        controller={editor.conflictSheet}
        onReplace={editor.replaceRevision}
        onSaveAsNew={editor.saveAsNewArticle}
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
