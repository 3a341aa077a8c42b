import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { BranchRow } from '../../components/BranchRow.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Dialog } from '../../components/Dialog.js';
import { TextField } from '../../components/TextField.js';
import { useBranchSearch } from '../../hooks/useBranchSearch.js';
import { selectCurrentBranch } from '../../store/branchSelectors.js';
import { markCurrentBranch } from '../../store/locationThunks.js';

const VISIBLE_BRANCH_COUNT = 4;

/** Lets the shopper mark the branch they are in, from the nearest ones or by name. */
export function CurrentBranchDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentBranch = useSelector(selectCurrentBranch);
  const [query, setQuery] = useState('');
  const branches = useBranchSearch(query).slice(0, VISIBLE_BRANCH_COUNT);

  const chooseBranch = (branchId) => {
    dispatch(markCurrentBranch(branchId));
    onClose();
  };

  return (
    <Dialog
      icon="location-outline"
      title={t('product.currentBranch.title')}
      message={t('product.currentBranch.message')}
      onClose={onClose}
    >
      <TextField
        icon="search"
        label={t('stores.search')}
        value={query}
        error={branches.length === 0 && t('stores.noResults')}
        onChangeText={setQuery}
      />
      {branches.length > 0 && (
        <Card>
          {branches.map((branch) => (
            <BranchRow
              key={branch.id}
              role="radio"
              aria-checked={branch.id === currentBranch?.id}
              branch={branch}
              trailing={<CheckMark isChecked={branch.id === currentBranch?.id} />}
              onPress={() => chooseBranch(branch.id)}
            />
          ))}
        </Card>
      )}
      {currentBranch && (
        <Button
          variant="secondary"
          label={t('product.currentBranch.clear')}
          onPress={() => chooseBranch(null)}
        />
      )}
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
