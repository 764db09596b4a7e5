import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import type { Bookmark } from '../../core/bookmarks/bookmark';
import { useServices } from '../../platform/ServicesContext';
import { bookmarkRenamed } from '../../state/bookmarks/bookmarksSlice';
import { deleteBookmark } from '../../state/bookmarks/bookmarkThunks';
import { useAppDispatch } from '../../state/hooks';
import { focusBookmark } from '../../state/map/cameraThunks';
import { Button } from '../components/Button';
import { Column, Row } from '../components/Flex';
import { Sheet } from '../components/Sheet';
import { NameField } from './NameField';
import { useNameField } from './useNameField';

interface BookmarkSheetProps {
  bookmark: Bookmark;
  isOpen: boolean;
  onClose: () => void;
}

export function BookmarkSheet({ bookmark, isOpen, onClose }: BookmarkSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showConfirmation } = useServices();
  const nameField = useNameField(bookmark.name);

  /** Returns false, and leaves the sheet open, when the name is invalid. */
  function saveName(): boolean {
    const name = nameField.submitName();
    if (name !== undefined) {
      dispatch(bookmarkRenamed({ id: bookmark.id, name }));
      onClose();
    }
    return name !== undefined;
  }

  function handleClose(): void {
    if (nameField.text.trim() === bookmark.name) {
      onClose();
      return;
    }
    showConfirmation({
      title: 'Discard the new name?',
      message: `This place will stay "${bookmark.name}".`,
      confirmLabel: 'Discard',
      onConfirm: onClose,
    });
  }

  function handleShowOnMap(): void {
    if (saveName()) {
      dispatch(focusBookmark(bookmark.id));
      router.dismissTo('/');
    }
  }

  function handleDelete(): void {
    onClose();
    dispatch(deleteBookmark(bookmark));
  }

  return (
    <Sheet title="Edit place" isOpen={isOpen} onClose={handleClose}>
      <Column $padding="lg" $gap="md">
        <NameField field={nameField} onSubmit={saveName} />
        <Button label="Save" onPress={saveName} />
        <Row $gap="md">
          <Column $grow>
            <Button label="Show on map" icon={MapPinIcon} variant="secondary" onPress={handleShowOnMap} />
          </Column>
          <Button label="Delete" icon={TrashIcon} variant="destructive" onPress={handleDelete} />
        </Row>
      </Column>
    </Sheet>
  );
}
