/** @file The panel controls that need a browser: downloading shared files and erasing the phone. */

import type { ReactElement } from 'react';

import type { SharedFile } from '../../src/platform/FileSharing';
import {
  PanelButton,
  PanelRow,
  PanelSection,
  PanelText,
  type SectionProps,
} from '../panel/PanelControls';
import { resetSimulation } from './savedSimulation';

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const blobPart = typeof content === 'string' ? content : Uint8Array.from(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  // The stand-in shares the HTML from which a phone would render the PDF.
  link.download = mimeType === 'text/html' ? `${name}.html` : name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function BrowserSection({ controls }: SectionProps): ReactElement {
  const { sharedFiles } = controls.calls;
  return (
    <PanelSection title="Files and storage">
      {sharedFiles.length === 0 && <PanelText>The app has shared no file.</PanelText>}
      <PanelRow>
        {sharedFiles.map((file, index) => (
          <PanelButton
            key={index}
            label={`Download ${file.name}`}
            onPress={() => downloadFile(file)}
          />
        ))}
        <PanelButton label="Reset phone, ring and clock" onPress={resetSimulation} />
      </PanelRow>
    </PanelSection>
  );
}
