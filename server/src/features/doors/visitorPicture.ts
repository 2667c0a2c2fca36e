import { DAY_MS, VISITOR_PICTURE_DAYS } from '@menkou/contract';
import { getTimestamp } from '../../clock';
import type { Context } from '../../context';
import { createId } from '../../ids';
import { createKeyframeAssembler, wrapAsWebp } from '../../media/vp8';
import { deleteAttachments, insertAttachment } from '../attachments/attachments.repository';
import { encodePhoto } from '../attachments/encoding';
import { findCaller, type Call } from '../calls/call';
import type { DoorEventScope } from './doorEvents.service';

/** A camera's first frame is often dark, so the picture is taken again after this long. */
const RETAKE_DELAY_MS = 1500;

/** Returns a function that watches a door call's video and stores one frame with its ring event. */
export function createPictureTaker(context: Context, scope: DoorEventScope, ringEventId: string) {
  const { db, clock, connections, logger } = context;
  const addPacket = createKeyframeAssembler();
  const id = createId();
  let stage: 'first' | 'waiting' | 'retake' | 'done' = 'first';
  let retakeAtMs = 0;

  async function savePicture(keyframe: Buffer): Promise<void> {
    const file = await encodePhoto(wrapAsWebp(keyframe));
    const times = {
      now: getTimestamp(clock),
      expiresAt: getTimestamp(clock, VISITOR_PICTURE_DAYS * DAY_MS),
    };
    db.runTransaction(() => {
      deleteAttachments(db, ringEventId);
      insertAttachment(
        db,
        { ...file, ...times, id, kind: 'photo', communityId: scope.communityId, uploaderId: null },
        { recordId: ringEventId, readers: 'staff', occupancyId: scope.occupancyId },
      );
      connections.publishToHomeAndStaff('doorEvents', scope);
    });
  }

  return function handleVideo(packet: Buffer, call: Call): void {
    if (stage === 'waiting' && clock.now() >= retakeAtMs) {
      stage = 'retake';
      findCaller(call)?.leg?.requestKeyframe();
    }
    const keyframe = (stage === 'first' || stage === 'retake') && addPacket(packet);
    if (keyframe) {
      stage = stage === 'first' ? 'waiting' : 'done';
      retakeAtMs = clock.now() + RETAKE_DELAY_MS;
      call.pictureId = id;
      savePicture(keyframe).catch(error =>
        logger.warn({ err: error }, 'Saving a visitor picture failed'),
      );
    }
  };
}
