import type { Template } from '@giebel/core';
import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Euro from 'lucide-react-native/icons/euro';
import Files from 'lucide-react-native/icons/files';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardList,
  IconTile,
  LinkButton,
  ListRow,
  SectionHeader,
} from '../../../shared/ui';
import { useTemplateLists } from '../hooks/useTemplateLists';

const CHANNEL_ICONS = { email: Mail, message: MessageSquare };
const PURPOSE_TILES = {
  agentEnquiry: { icon: Briefcase, tone: 'info' },
  ownerEnquiry: { icon: House, tone: 'info' },
  documents: { icon: Files, tone: 'success' },
  viewing: { icon: KeyRound, tone: 'accent' },
  followUp: { icon: Repeat, tone: 'info' },
  offer: { icon: Euro, tone: 'warning' },
  decline: { icon: Archive, tone: 'inactive' },
} as const;

export function TemplateLists({
  onSelect,
}: {
  onSelect(template: Template): void;
}) {
  const { t } = useTranslation();
  const {
    ownTemplates,
    builtInTemplates,
    hasOwnTemplates,
    language,
    setLanguage,
  } = useTemplateLists();
  const otherLanguage = language === 'de' ? 'en' : 'de';
  return (
    <View>
      {ownTemplates.length > 0 && (
        <>
          <SectionHeader title={t('templates.own')} />
          <CardList>
            {ownTemplates.map(template => (
              <ListRow
                key={template.id}
                leading={
                  <IconTile
                    icon={
                      hasOwnTemplates ? CHANNEL_ICONS[template.channel] : Lock
                    }
                  />
                }
                title={template.name}
                subtitle={t(
                  hasOwnTemplates
                    ? `templates.channels.${template.channel}`
                    : 'templates.needsPremium',
                )}
                onPress={() => onSelect(template)}
              />
            ))}
          </CardList>
        </>
      )}
      <SectionHeader
        title={t('templates.builtIn')}
        trailing={
          <LinkButton
            icon={Languages}
            label={t(`templates.showIn.${otherLanguage}`)}
            onPress={() => setLanguage(otherLanguage)}
          />
        }
      />
      <CardList>
        {builtInTemplates.map(template => (
          <ListRow
            key={template.id}
            leading={<IconTile {...PURPOSE_TILES[template.purpose]} />}
            title={template.name}
            subtitle={t(`templates.purposes.${template.purpose}`)}
            onPress={() => onSelect(template)}
          />
        ))}
      </CardList>
    </View>
  );
}
