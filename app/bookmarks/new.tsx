export { PickerScreen as default } from '../../ui/bookmarks/PickerScreen';
