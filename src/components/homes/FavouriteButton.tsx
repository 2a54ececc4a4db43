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
  const setFavourite = useSetFavourite();
  const isShownAsFavourite =
    setFavourite.isPending && setFavourite.variables.homeId === homeId
      ? setFavourite.variables.isFavourite
      : isFavourite;
  return (
    <IconButton
      tone="photo"
      icon={isShownAsFavourite ? 'heart' : 'heart-outline'}
      label={isShownAsFavourite ? 'Remove from saved homes' : 'Save home'}
      onPress={() =>
        setFavourite.mutate(
          { homeId, isFavourite: !isFavourite },
          { onError: showError },
        )
      }
    />
  );
}
