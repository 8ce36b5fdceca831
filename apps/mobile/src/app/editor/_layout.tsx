export { EditorLayout as default } from '@/features/auth/EditorLayout'
