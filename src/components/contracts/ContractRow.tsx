import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { describeContractProgress } from '../../utils/contractProgress';
import { joinDetails } from '../../utils/text';
import { Touchable } from '../ui/Touchable';
import { BudgetProgress } from './BudgetProgress';

type Props = { contract: Schemas['Contract'] };

export const ContractRow = memo(function ContractRow({ contract }: Props) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ContractDetail', { id: contract.id })}
      style={styles.row}
    >
      <BudgetProgress
        title={contract.customer}
        percent={contract.progress_percent}
        caption={joinDetails(contract.code, describeContractProgress(contract))}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 14 } });
