import { type ChangeEvent, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { GalleryService } from '@app/services/types';

import { SCENES } from './scenes';
import { SystemSheet } from './SystemSheet';

interface GallerySheetProps {
  selectionLimit: number;
  onClose: (uris: string[]) => void;
}

function GallerySheet({ selectionLimit, onClose }: GallerySheetProps) {
  const [selectedUris, setSelectedUris] = useState<string[]>([]);

  function toggleScene(uri: string) {
    setSelectedUris(
      selectedUris.includes(uri)
        ? selectedUris.filter(selectedUri => selectedUri !== uri)
        : [...selectedUris, uri],
    );
  }

  function pickFiles(event: ChangeEvent<HTMLInputElement>) {
    const files = [...(event.target.files ?? [])].slice(0, selectionLimit);
    onClose(files.map(file => URL.createObjectURL(file)));
  }

  return (
    <SystemSheet title="Photo library" onDismiss={() => onClose([])}>
      <div className="gallery-grid">
        {SCENES.map(({ name, uri }) => (
          <label key={name}>
            <img src={uri} alt={name} />
            <input
              type="checkbox"
              checked={selectedUris.includes(uri)}
              disabled={
                selectedUris.length === selectionLimit &&
                !selectedUris.includes(uri)
              }
              onChange={() => toggleScene(uri)}
            />
          </label>
        ))}
      </div>
      <footer>
        <label className="file-chooser">
          Choose files
          <input type="file" accept="image/*" multiple onChange={pickFiles} />
        </label>
        <button
          className="primary"
          disabled={selectedUris.length === 0}
          onClick={() => onClose(selectedUris)}
        >
          Add {selectedUris.length} of {selectionLimit}
        </button>
      </footer>
    </SystemSheet>
  );
}

export const gallery: GalleryService = {
  pickPhotos: selectionLimit =>
    new Promise(resolve => {
      const root = createRoot(document.createElement('div'));
      root.render(
        <GallerySheet
          selectionLimit={selectionLimit}
          onClose={uris => {
            root.unmount();
            resolve(uris);
          }}
        />,
      );
    }),
};
