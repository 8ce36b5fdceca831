export { EditorHomeScreen as default } from '@/features/editorHome/EditorHomeScreen'
