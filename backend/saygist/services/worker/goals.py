from uuid import uuid4

from saygist.analysis.goals.contracts import GoalNotCoveredError, LibraryStep
from saygist.database.plan import DRAFT_REVISION, GoalRow, TopicRow
from saygist.schemas.goals import ProgramDraft
from saygist.schemas.jobs import JobError
from saygist.schemas.programs import ProgramStep
from saygist.services.worker.job_runs import JobRun


def plan_goal(run: JobRun[GoalRow]) -> None:
    try:
        plan = run.context.engines.planner.plan_goal(run.job.text)
    except GoalNotCoveredError as error:
        job_error = JobError(code=error.code, message=error.message)
        run.fail(job_error, nearest_subjects=error.nearest_subjects)
        return

    steps = []
    new_topics = []
    for step in plan.steps:
        if isinstance(step, LibraryStep):
            steps.append(ProgramStep(topic_id=step.topic_id, title=step.title))
            continue
        topic = TopicRow(
            id=uuid4(),
            user_id=run.job.user_id,
            revision=DRAFT_REVISION,
            is_standalone=False,
            content=step,
        )
        new_topics.append(topic)
        steps.append(ProgramStep(topic_id=str(topic.id), title=step.title))

    topics = [topic.to_schema() for topic in new_topics]
    program = ProgramDraft(title=plan.title, steps=steps, books=plan.books, topics=topics)
    if new_topics:
        run.finish_with_rows(new_topics, program=program)
    else:
        run.finish(program=program)
