export { SubmitScreen as default } from '@/features/submissions/SubmitScreen'
