package app_test

import (
	"crypto/sha256"
	"fmt"
	"maps"

	"github.com/google/uuid"
)

const (
	email         = "angler@example.com"
	otherEmail    = "other@example.com"
	baseUpdatedAt = int64(1_700_000_000_000)
	defaultRigID  = "11111111-1111-4111-8111-111111111111"
)

// object is a JSON object. Its methods return changed copies.
type object map[string]any

func (o object) with(name string, value any) object {
	changed := maps.Clone(o)
	changed[name] = value
	return changed
}

func (o object) without(name string) object {
	changed := maps.Clone(o)
	delete(changed, name)
	return changed
}

func (o object) getContent() object {
	return o["content"].(object)
}

func (o object) withContent(name string, value any) object {
	return o.with("content", o.getContent().with(name, value))
}

func (o object) toNextVersion() object {
	return o.with("updatedAt", o["updatedAt"].(int64)+1).with("writeId", uuid.NewString())
}

func (o object) toTombstone() object {
	return o.toNextVersion().with("deletedAt", baseUpdatedAt)
}

func buildRecord(recordType string, content object) object {
	return object{
		"type": recordType, "id": uuid.NewString(), "updatedAt": baseUpdatedAt, "writeId": uuid.NewString(),
		"deletedAt": nil, "content": content,
	}
}

func buildConditions() object {
	return object{"clarity": "stained", "wind": nil, "depthM": 3.0479999999999996, "timeOfDay": "dusk"}
}

func buildComponent() object {
	return object{
		"id": uuid.NewString(), "type": "hook", "description": "Offset worm hook", "color": nil, "size": "3/0",
		"material": nil, "lengthText": nil, "attachmentType": "fixed", "position": 0,
	}
}

func buildRig() object {
	return buildRecord("rig", object{
		"parentRigId": nil, "name": "Carolina rig", "variantName": nil, "species": "Largemouth bass", "style": "spin",
		"tags": []string{"summer"}, "placeLabel": nil, "notes": nil, "conditions": buildConditions(),
		"createdAt": baseUpdatedAt, "components": []object{buildComponent()},
	})
}

func buildSession() object {
	return buildRecord("session", object{
		"rigId": defaultRigID, "startedAt": baseUpdatedAt, "utcOffsetMinutes": -300, "durationMinutes": 90,
		"catches": 2, "bites": 5, "misses": 3, "catchNotes": nil, "confidence": 4, "conditions": buildConditions(),
		"notes": "Slow retrieve along the weed edge",
	})
}

func buildSessions(count int) []any {
	sessions := make([]any, count)
	for index := range sessions {
		sessions[index] = buildSession()
	}
	return sessions
}

func buildPhoto(content []byte) object {
	contentHash := fmt.Sprintf("%x", sha256.Sum256(content))
	return buildRecord("photo", object{"rigId": defaultRigID, "contentHash": contentHash, "caption": nil, "position": 0})
}

func buildPhotoPath(photo object) string {
	return "/photos/" + photo["id"].(string)
}

// buildJPEG returns the JPEG signature followed by payload.
func buildJPEG(payload string) []byte {
	return []byte("\xFF\xD8\xFF" + payload)
}
