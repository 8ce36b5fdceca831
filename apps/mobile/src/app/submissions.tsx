export { SubmissionsScreen as default } from '@/features/submissions/list/SubmissionsScreen'
