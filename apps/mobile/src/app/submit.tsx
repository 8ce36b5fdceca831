export { SubmitScreen as default } from '@/features/submissions/form/SubmitScreen'
