import type { TextReader } from '@reader/book';
import { useCallback } from 'react';
import { useRuntime } from '../../shell/RuntimeContext';

export function useTextReader(bookId: string): TextReader {
  const { bookRepository } = useRuntime();
  return useCallback((range) => bookRepository.readText(bookId, range), [bookRepository, bookId]);
}
