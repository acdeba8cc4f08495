import { useTranslation } from 'react-i18next';

import { MemberLoader } from '../../components/people/MemberLoader';
import { PersonForm } from '../../components/people/PersonForm';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'PersonEditor'>;

export function PersonEditorScreen({ route }: Props) {
  const { t } = useTranslation();
  if (!route.params) return <PersonForm />;
  return (
    <MemberLoader id={route.params.id} title={t('people.edit')}>
      {(member) => <PersonForm member={member} />}
    </MemberLoader>
  );
}
