import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useHome } from '../../api/homes';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { ListingWizard } from './ListingWizard';

function DraftWizard({ homeId }: { homeId: string }) {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const homeQuery = useHome(homeId);
  const home = homeQuery.data;
  const isListed = home !== undefined && home.status !== 'draft';

  useEffect(() => {
    if (isListed) {
      navigation.popTo('ManageHome', { homeId });
    }
  }, [homeId, isListed, navigation]);

  if (!home) {
    return (
      <Screen>
        <Header title="New home" />
        <QueryPlaceholder query={homeQuery} skeleton="detail" />
      </Screen>
    );
  }
  return <ListingWizard home={home} />;
}

export function NewHomeScreen({ route }: ScreenProps<'NewHome'>) {
  const homeId = route.params?.homeId;
  return homeId ? (
    <DraftWizard homeId={homeId} />
  ) : (
    <ListingWizard home={null} />
  );
}
