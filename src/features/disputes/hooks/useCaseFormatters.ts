import {campusPaths} from '@domain/documents/campus';
import {useDocument} from '@/shared/firebase';
import {useFormatters, type Formatters} from '@/shared/formatting';

/** Formats for the campus of a case, which can differ from the admin's own. */
export function useCaseFormatters(campusId: string): Formatters {
  const campus = useDocument(campusPaths.campus(campusId), {isCached: true}).data;
  return useFormatters(campus ?? undefined);
}
