import { workspaceConfig } from '@tornleaf/eslint-config'

export default workspaceConfig(import.meta.dirname)
