import { useSetFavourite } from '../../api/favourites';
import { useToasts } from '../../contexts/ToastContext';
import { IconButton } from '../IconButton';

export function FavouriteButton({
  homeId,
  isFavourite,
}: {
  homeId: string;
  isFavourite: boolean;
}) {
  const { showError } = useToasts();
  const setFavouriteMutation = useSetFavourite();
  const isShownAsFavourite =
    setFavouriteMutation.isPending &&
    setFavouriteMutation.variables.homeId === homeId
      ? setFavouriteMutation.variables.isFavourite
      : isFavourite;
  return (
    <IconButton
      tone="photo"
      icon={isShownAsFavourite ? 'heart' : 'heart-outline'}
      label={isShownAsFavourite ? 'Remove from saved homes' : 'Save home'}
      onPress={() =>
        setFavouriteMutation.mutate(
          { homeId, isFavourite: !isFavourite },
          { onError: showError },
        )
      }
    />
  );
}
