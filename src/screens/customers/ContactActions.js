import { ActionTile, ActionTileRow, showConfirm, showDialog } from "../../components";
import { getContactUrls } from "../../domain/customers/contactUrls";
import { useDevice } from "../../state/DeviceProvider";

const CHANNELS = [
  { key: "call", title: "Call", icon: "call-outline", color: "green", fieldName: "phone number" },
  { key: "text", title: "Text", icon: "chatbubble-outline", color: "blue", fieldName: "phone number" },
  { key: "email", title: "Email", icon: "mail-outline", color: "indigo", fieldName: "email address" },
];

export function ContactActions({ customer, onEdit }) {
  const { links } = useDevice();
  const urls = getContactUrls(customer);

  async function offerEdit({ fieldName, icon }) {
    const isConfirmed = await showConfirm({
      title: `No ${fieldName} yet`,
      message: `Add one to reach ${customer.name} from here.`,
      confirmTitle: "Edit customer",
      icon,
    });
    if (isConfirmed) onEdit();
  }

  function openChannel(channel) {
    if (!urls[channel.key]) return offerEdit(channel);
    return links.openUrl(urls[channel.key]).catch(() =>
      showDialog({
        title: "No app for that",
        message: `This device has no app set up to ${channel.title.toLowerCase()} from.`,
        tone: "amber",
      }),
    );
  }

  return (
    <ActionTileRow>
      {CHANNELS.map((channel) => (
        <ActionTile
          key={channel.key}
          title={channel.title}
          icon={channel.icon}
          color={channel.color}
          onPress={() => openChannel(channel)}
        />
      ))}
    </ActionTileRow>
  );
}
