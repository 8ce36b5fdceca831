export { SavedScreen as default } from '@/features/bookmarks/SavedScreen'
