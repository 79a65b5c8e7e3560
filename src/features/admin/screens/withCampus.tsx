import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {campusPaths, type Campus} from '@domain/documents/campus';
import {PendingScreen} from '@/shared/components';
import {useDocument} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {EDITOR_SKELETON_HEIGHTS} from '../components/EditorScreen';

type CampusRoute =
  | 'AdminVerification'
  | 'AdminUser'
  | 'AdminCampus'
  | 'AdminNewCampus'
  | 'AdminFares'
  | 'AdminLandmark'
  | 'AdminAuditLog';

export type CampusScreenProps<Name extends CampusRoute> = ScreenProps<Name> & {campus: Campus};

/** Loads the campus of the route, which can differ from the admin's own, and then renders. */
export function withCampus<Name extends CampusRoute>(
  Content: ComponentType<CampusScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function CampusScreen(props: ScreenProps<Name>): ReactElement {
    const {name, params} = props.route as ScreenProps<CampusRoute>['route'];
    const {t} = useTranslation('admin');
    const campus = useDocument(campusPaths.campus(params.campusId), {isCached: true});
    return campus.data ? (
      <Content {...props} campus={campus.data} />
    ) : (
      <PendingScreen
        isPlain
        title={t(`titles.${name}`)}
        resource={campus}
        cardHeights={EDITOR_SKELETON_HEIGHTS}
      />
    );
  };
}
