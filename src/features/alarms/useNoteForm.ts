import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { buildOptionalTextSchema } from '../../lib/textSchema';
import constraints from '../../services/api/constraints.json';

export const MAX_NOTE_LENGTH = constraints.AlarmHandling.note.maxLength;

const noteSchema = z.object({ note: buildOptionalTextSchema(MAX_NOTE_LENGTH) });

export type NoteForm = UseFormReturn<z.infer<typeof noteSchema>>;

export function useNoteForm(): NoteForm {
  return useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
}
