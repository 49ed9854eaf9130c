import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type Area,
  refreshCatalog,
  toRequestError,
  useUpdateMeMutation,
} from '@app/api';
import { useToast } from '@app/components/Toast';
import { useLocalizedName } from '@app/i18n';
import { selectUser, useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';

interface SaveArea {
  /** Saves `area` as the seller's, and leaves the screen. */
  saveArea: (area: Area) => Promise<void>;
  currentAreaId: string | null | undefined;
  savingAreaId: string | undefined;
  error: unknown;
}

export function useSaveArea(): SaveArea {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getName = useLocalizedName();
  const currentAreaId = useAppSelector(state => selectUser(state)?.areaId);
  const [updateMe, { isLoading, originalArgs, error }] = useUpdateMeMutation();

  async function saveArea(area: Area): Promise<void> {
    haptics.playSelection();
    if (area.id !== currentAreaId) {
      const result = await updateMe({ areaId: area.id });
      if (result.error) {
        if (toRequestError(result.error).code === 'area_inactive') {
          dispatch(refreshCatalog());
        }
        return;
      }
    }
    showToast(t('areas.saved', { area: getName(area) }));
    // After the first choice, the navigator replaces this screen with Home.
    if (currentAreaId && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    saveArea,
    currentAreaId,
    savingAreaId: isLoading ? originalArgs?.areaId : undefined,
    error,
  };
}
