export { BookmarksScreen as default } from '../../ui/bookmarks/BookmarksScreen';
