import { LIMITS, assertFileSize } from '@quartermean/core';
import { useState } from 'react';
import { useServices } from '../contexts/AppContext.js';
import { fonts } from '../theme.js';
import { Banner } from './Banner.js';
import { Button, ButtonRow } from './Button.js';
import { Card } from './Card.js';
import { Footer } from './Footer.js';
import { ScrollArea } from './ScrollArea.js';
import { TextField } from './TextField.js';
import { Typography } from './Typography.js';

const TABLE_FILE = { label: 'table file', maxBytes: LIMITS.tableFileBytes };

/** Takes text from the clipboard, a file or a text box. An error thrown by `onText` is shown. */
export function TableTextSource({ description, onText }) {
  const { files, readClipboard } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  async function readSource(getText) {
    setErrorMessage(null);
    try {
      const sourceText = await getText();
      if (sourceText !== null) await onText(sourceText);
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  async function readPickedFile() {
    const file = await files.pickFile();
    if (!file) return null;
    assertFileSize(file.size, TABLE_FILE);
    return file.text();
  }

  return (
    <>
      <ScrollArea>
        {errorMessage && (
          <Banner tone="error" title="The table was not read" message={errorMessage} />
        )}
        <Card>
          <Typography>{description}</Typography>
          <ButtonRow
            buttons={[
              {
                label: 'Paste',
                icon: 'clipboard-outline',
                onPress: () => readSource(readClipboard),
              },
              {
                label: 'Open a file',
                icon: 'folder-open-outline',
                onPress: () => readSource(readPickedFile),
              },
            ]}
          />
          <TextField
            multiline
            label="Or put the text here"
            hint="CSV, TSV or plain text"
            maxLength={undefined}
            autoCapitalize="none"
            inputStyle={{ fontFamily: fonts.mono, fontSize: 12 }}
            value={text}
            onChangeText={setText}
          />
        </Card>
      </ScrollArea>
      <Footer>
        <Button
          label="Read table"
          variant="primary"
          disabled={text === ''}
          onPress={() => readSource(() => text)}
        />
      </Footer>
    </>
  );
}
