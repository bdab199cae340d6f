export { PipelineScreen as default } from '@/features/pipeline/screens/PipelineScreen';
