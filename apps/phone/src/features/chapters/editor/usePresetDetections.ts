import {
  type Chapter,
  ChapterEditError,
  DETECTION_PRESETS,
  type DetectionPreset,
  redetectChapters,
} from '@reader/book';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../shell/RuntimeContext';
import { useEditor } from './EditorContext';

export interface PresetDetection {
  /** In [0, 1]. */
  fraction: number;
  /** Absent until the detection ends, and empty when the preset has no matches. */
  chapters?: Chapter[];
}

interface PresetDetections {
  detections: Partial<Record<DetectionPreset, PresetDetection>>;
  hasFailed: boolean;
  reload: () => void;
}

function convertNoMatches(error: unknown): Chapter[] {
  if (error instanceof ChapterEditError && error.code === 'noMatches') return [];
  throw error;
}

/** Runs every preset on the book, one after the other, until the component unmounts. */
export function usePresetDetections(): PresetDetections {
  const { bookRepository } = useRuntime();
  const { book, draft } = useEditor();
  const { id: bookId, charCount, format } = book;
  const [detections, setDetections] = useState<PresetDetections['detections']>({});
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const abortController = new AbortController();
    const { signal } = abortController;

    function reportDetection(preset: DetectionPreset, detection: PresetDetection): void {
      setDetections((previous) => ({ ...previous, [preset]: detection }));
    }

    async function runPresets(): Promise<void> {
      const source = {
        text: await bookRepository.readText(bookId, { startOffset: 0, endOffset: charCount }),
        outline: await bookRepository.loadOutline(bookId),
        chapters: [...draft.state.getState().chapters],
        format,
      };
      for (const preset of DETECTION_PRESETS) {
        const onProgress = (fraction: number): void => reportDetection(preset, { fraction });
        const detection = redetectChapters(source, preset, { signal, onProgress });
        reportDetection(preset, { fraction: 1, chapters: await detection.catch(convertNoMatches) });
      }
    }

    runPresets().catch(() => setHasFailed(!signal.aborted));
    return () => abortController.abort();
  }, [bookRepository, bookId, charCount, format, draft, hasFailed]);

  return { detections, hasFailed, reload: () => setHasFailed(false) };
}
