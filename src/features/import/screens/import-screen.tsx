import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOpenRequest } from '@/data/requests/use-request';
import { yieldToEventLoop } from '@/data/workspace/steps';
import { RefusalError } from '@/shared/refusal-error';
import { useServices, type PickedFile } from '@/shared/services';
import { useColors } from '@/shared/theme/use-colors';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ListCard } from '@/shared/ui/card';
import { BackHeader } from '@/shared/ui/header';
import { Column } from '@/shared/ui/layout';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import { loadImportFile, loadImportText } from './load-import-file';

const EXAMPLE_TEXT = 'Green cologne\n\nBergamot FCF 300\nHedione 400\nAmbroxan 10% in DPG 60';

/** Longer pasted text goes straight to the review, since a text field lays out all of its text. */
const MAX_EDITABLE_LENGTH = 20_000;

export function ImportScreen(): ReactElement {
  const { clipboard, pickFile } = useServices();
  const colors = useColors();
  const openRequest = useOpenRequest();
  const [text, setText] = useState('');
  const [textError, setTextError] = useState<string>();
  const [fileError, setFileError] = useState<string>();
  const [isReadingFile, setIsReadingFile] = useState(false);
  const discardGuard = useDiscardGuard(text.trim() !== '');

  function changeText(nextText: string): void {
    setText(nextText);
    setTextError(undefined);
  }

  function reviewText(): void {
    if (text.trim() === '') setTextError('Paste or type a formula first, or choose a file');
    else openRequest(loadImportText(text));
  }

  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') setTextError('There is no text to paste. Copy a formula first');
    else if (pastedText.length > MAX_EDITABLE_LENGTH) openRequest(loadImportText(pastedText));
    else changeText(text.trim() === '' ? pastedText : `${text}\n${pastedText}`);
  }

  async function readFile(file: PickedFile): Promise<void> {
    setIsReadingFile(true);
    // Decoding a large file blocks the thread, so the row must be painted first.
    await yieldToEventLoop();
    openRequest(await loadImportFile(file));
  }

  function chooseFile(): void {
    setFileError(undefined);
    pickFile()
      .then(async (file) => file && readFile(file))
      .catch((error: unknown) =>
        setFileError(
          error instanceof RefusalError
            ? error.message
            : 'Save it as CSV in UTF-8 and choose it again.',
        ),
      )
      .finally(() => setIsReadingFile(false));
  }

  return (
    <Screen header={<BackHeader />} footer={<Button label="Review" onPress={reviewText} />}>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          Import
        </Text>
        <Text color="textMuted">
          Formulas or a list of materials. You check every row before anything is added.
        </Text>
      </Column>
      <ListCard>
        <ListRow
          icon={ClipboardPaste}
          title="Paste"
          subtitle="A forum post, a note or spreadsheet cells"
          trailing={null}
          onPress={pasteText}
        />
        <ListRow
          icon={FileSpreadsheet}
          title={isReadingFile ? 'Reading the file…' : 'Choose a file'}
          subtitle="CSV, text, Perfumers Vault or miFormulas"
          trailing={
            isReadingFile ? (
              <ActivityIndicator aria-label="Reading" color={colors.textMuted} />
            ) : undefined
          }
          onPress={isReadingFile ? undefined : chooseFile}
        />
      </ListCard>
      {fileError !== undefined && (
        <Column role="alert">
          <Banner
            tone="danger"
            icon={CircleAlert}
            title="Couldn't read that file"
            message={fileError}
          />
        </Column>
      )}
      <TextField
        label="Text to import"
        placeholder={EXAMPLE_TEXT}
        value={text}
        error={textError}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={changeText}
        style={styles.field}
      />
      {discardGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 260, maxHeight: 340 } });
