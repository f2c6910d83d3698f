import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { libraries } from '../../components/licences/libraries.json';
import { LicenceText } from '../../components/licences/LicenceText';
import { Screen } from '../../components/ui/layout/Screen';

export default function LicenceScreen(): ReactNode {
  const { index } = useLocalSearchParams<{ index: string }>();
  const library = libraries[Number(index)];
  if (!library) return <Redirect href="/licences" />;

  return (
    <Screen title={library.name} onBack={router.back} scroll={false} paper>
      <LicenceText textIds={library.textIds} />
    </Screen>
  );
}
