import Constants from 'expo-constants'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FileText from 'lucide-react-native/icons/file-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { ScrollScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SettingsLink, SettingsSection } from './settings-section'
import { StorageUsedSection } from './storage-used-section'
import { SyncSection } from './sync/sync-section'

export function SettingsScreen() {
  return (
    <ScrollScreen title="Settings">
      <SyncSection />

      <SettingsSection title="Keep a copy">
        <SettingsLink
          href="/settings/backup"
          icon={Archive}
          label="Create backup"
          description="Your whole deck in one dated file"
        />
        <SettingsLink
          href="/settings/restore"
          icon={ArchiveRestore}
          label="Restore from a backup"
          description="Your newer changes are kept"
        />
        <SettingsLink
          href="/export"
          icon={FileText}
          label="Export"
          description="A PDF of your cards and readings"
        />
      </SettingsSection>

      <SettingsSection title="Look after your deck">
        <SettingsLink
          href="/settings/check-images"
          icon={ShieldCheck}
          label="Check images"
          description="See that every picture is still whole"
        />
        <SettingsLink
          href="/settings/recently-deleted"
          icon={Undo2}
          label="Recently deleted"
          description="Bring back a card, a note or a reading"
        />
      </SettingsSection>

      <StorageUsedSection />

      <SettingsSection title="Privacy">
        <Text>
          Tornleaf has no accounts, ads or analytics, and collects nothing about
          you.
        </Text>
        <Text variant="muted">
          It sends your deck nowhere unless you share a file or turn on sync.
          Whoever runs your sync server can read what you sync, so use one that
          you trust.
        </Text>
      </SettingsSection>

      <Text variant="caption" className="text-center">
        Tornleaf {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  )
}
