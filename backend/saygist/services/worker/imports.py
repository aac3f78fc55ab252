from saygist.analysis.imports.contracts import ImportFile
from saygist.database.plan import ImportRow
from saygist.schemas.fields import MAX_TITLE_LENGTH
from saygist.services.worker.job_runs import JobRun


def _read_notes(run: JobRun[ImportRow]) -> str:
    def record_progress(finished_page_count: int, page_count: int) -> None:
        run.update(finished_page_count=finished_page_count, page_count=page_count)

    files = [
        ImportFile(
            path=run.context.files.get_import_path(run.job.user_id, run.job.id, index),
            device_text=device_text or None,
        )
        for index, device_text in enumerate(run.job.device_texts)
    ]
    notes = run.context.engines.reader.read_notes(files, record_progress)
    run.update(
        extracted_text=notes.text,
        page_count=notes.page_count,
        finished_page_count=notes.page_count,
        unreadable_page_numbers=notes.unreadable_page_numbers,
    )
    return notes.text


def analyze_import(run: JobRun[ImportRow]) -> None:
    """Reads the pages only once: a rebuild or a retry starts from the stored text."""
    text = run.job.extracted_text or _read_notes(run)
    proposal = run.context.engines.analyzer.analyze_notes(text, run.job.requested_classification)
    proposal.title = proposal.title[:MAX_TITLE_LENGTH]
    for topic in proposal.topics:
        topic.title = topic.title[:MAX_TITLE_LENGTH]
    run.finish(proposal=proposal, title=proposal.title, classification=proposal.classification)
