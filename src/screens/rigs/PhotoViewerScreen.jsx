import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { PhotoPager } from './photoViewer/PhotoPager';

/** A rig's photos at full screen. The route parameters are `rigId` and `photoIndex`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { rigId, photoIndex = 0 } = route.params;
  const { rigs } = useServices();
  const query = useNotebookQuery(['rigPhotos', rigId], async () => (await rigs.getRig(rigId))?.photos ?? []);
  const photos = query.data;

  if (photos?.length > 0) {
    // Gallery does not clamp its index when sync removes a photo, so a new count mounts a new pager.
    return <PhotoPager key={photos.length} photos={photos} initialIndex={photoIndex} onClose={navigation.goBack} />;
  }
  return (
    <Screen title="Photos" onClose={navigation.goBack}>
      {photos ? (
        <EmptyState icon="images-outline" title="No photos" message="This rig or its photos have been deleted." />
      ) : (
        <QueryState query={query} subject="the photos" />
      )}
    </Screen>
  );
}
