import { Fragment, useState } from "react";
import { CardList, Screen, SectionHeader } from "../../components";
import { HelpTopic } from "./HelpTopic";
import { HELP_GROUPS } from "./helpTopics";

export function HelpScreen() {
  const [expandedTitle, setExpandedTitle] = useState(null);
  return (
    <Screen title="Help">
      {HELP_GROUPS.map(({ title, color, topics }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <CardList>
            {topics.map((topic) => (
              <HelpTopic
                key={topic.title}
                topic={topic}
                color={color}
                isExpanded={topic.title === expandedTitle}
                onToggle={() => setExpandedTitle(topic.title === expandedTitle ? null : topic.title)}
              />
            ))}
          </CardList>
        </Fragment>
      ))}
    </Screen>
  );
}
