import pytest

from tests.collateral.files import build_image, build_zip


@pytest.fixture
def check_package(admin):
    def list_finding_groups(html, other_files=None):
        files = {"a/index.html": html, "a/thumb.png": build_image(), "b/index.html": ""} | (other_files or {})
        item = admin.create_draft(build_zip(files))
        assert item["failure"] is None
        return item["findingGroups"]

    return list_finding_groups


def list_targets(groups):
    return [(group["kind"], finding["target"]) for group in groups for finding in group["findings"]]


@pytest.mark.parametrize(
    ("html", "expected_target"),
    [
        ('<img src="img/dose%201.png?v=2">', "a/img/dose 1.png"),
        ('<img src="THUMB.png">', "a/THUMB.png"),
        ('<script src="../shared/app.js"></script>', "shared/app.js"),
        ('<p style="background: url(chart.png)">', "a/chart.png"),
        ("<style>@import 'theme.css';</style>", "a/theme.css"),
        ('<a href="../c/index.html">', "c/index.html"),
        ('<a href="veeva:gotoSlide(c.zip, other_deck)">', "c.zip"),
        ("""<p onclick="com.veeva.clm.gotoSlide('c.zip', '')">""", "c.zip"),
        ("<script>CLMPlayer.gotoSlide(null, '03_end.html', null)</script>", "03_end.html"),
    ],
)
def test_missing_file_is_reported(check_package, html, expected_target):
    assert list_targets(check_package(html)) == [("missingFile", expected_target)]


def test_missing_file_of_a_linked_style_sheet_is_reported(check_package):
    groups = check_package('<link rel="stylesheet" href="css/a.css">', {"a/css/a.css": 'url("../b.woff#x")'})

    assert list_targets(groups) == [("missingFile", "a/b.woff")]


def test_missing_slide_of_the_loader_is_reported(check_package):
    groups = check_package("", {"loader.csv": "Type,slide.filename\nSlide,a.zip\nSlide,c.zip"})

    assert list_targets(groups) == [("missingFile", "c.zip")]


@pytest.mark.parametrize(
    ("template", "url"),
    [
        ('<script src="{}"></script>', "https://cdn.invalid/a.js"),
        ('<link rel="stylesheet" href="{}">', "//cdn.invalid/a.css"),
        ("<style>@import url({});</style>", "http://cdn.invalid/a.css"),
        ('<a href="{}">', "https://brand.invalid/"),
    ],
)
def test_remote_resource_is_reported(check_package, template, url):
    assert list_targets(check_package(template.format(url))) == [("remoteResource", url)]


@pytest.mark.parametrize(
    ("script", "expected_target"),
    [
        ("com.veeva.clm.launchApprovedEmail('', '', done)", "launchApprovedEmail"),
        ("location = 'veeva:queryObject(Account),fields(Name),done(result)'", "queryObject"),
        (
            "com.veeva.clm.getDataForCurrentObject('Account', 'Phone', f)",
            "getDataForCurrentObject(Account.Phone)",
        ),
        ("'veeva:getDataForObjectV2(Call),fieldName(Id),done(result)'", "getDataForObjectV2(Call.Id)"),
        ("com.veeva.clm.createRecord('Order_vod__c', values, done)", "createRecord(Order_vod__c)"),
        ("CLMPlayer.saveState(state)", "CLMPlayer.saveState"),
        ("fetch('data.json')", "fetch"),
        ("$.getJSON(url)", "$.getJSON"),
    ],
)
def test_unsupported_call_is_reported(check_package, script, expected_target):
    assert list_targets(check_package("", {"a/a.js": script})) == [("unsupportedCall", expected_target)]


def test_frame_is_reported(check_package):
    groups = check_package('<iframe src="../b/index.html"></iframe>')

    assert list_targets(groups) == [("unsupportedCall", "<iframe>")]


@pytest.mark.parametrize(
    "html",
    [
        '<img src="thumb.png"><img src="data:,AA"><a href="#top"><a href="../b/index.html#x">',
        '<img src="{{ image }}"><link rel="icon" href="favicon.ico">',
        '<!-- <img src="old.png"> --><style>/* url(old.png) */</style><![unknown]>',
        "<script>\n  // com.veeva.clm.queryRecord()\n</script>",
        '<a href="veeva:gotoSlide(B.zip)"><a href="veeva:nextSlide()">',
        "<script>com.veeva.clm.gotoSlide('slide_' + name)</script>",
        "<script>com.veeva.clm.getDataForCurrentObject('Account', 'Specialty_1_vod__c', done)</script>",
        "<script>com.veeva.clm.updateRecord('Call_Clickstream_vod__c', id, values, done)</script>",
        "<script>com.veeva.clm = { query() { com.veeva.clm.send('veeva:queryObject()') } }</script>",
        "<script>/*! jQuery JavaScript Library v3.4.1 */ load = url => jQuery.ajax(url)</script>",
    ],
)
def test_working_page_has_no_findings(check_package, html):
    assert check_package(html) == []


def test_page_that_no_slide_links_to_is_not_checked(check_package):
    assert check_package("", {"preview.html": '<img src="absent.png">'}) == []


def test_finding_counts_the_files_that_refer_to_it(check_package):
    html = '<img src="../logo.png"><img src="../logo.png">'

    [group] = check_package(html, {"b/index.html": html})

    assert group["findings"] == [{"target": "logo.png", "sourceFile": "a/index.html", "sourceFileCount": 2}]


def test_group_is_truncated_to_50_findings(check_package):
    [group] = check_package("".join(f'<img src="{index}.png">' for index in range(60)))

    assert (group["totalCount"], len(group["findings"])) == (60, 50)


def test_package_with_findings_can_be_published(admin):
    item = admin.create_published_item(build_zip({"a.html": '<img src="absent.png">'}))

    assert (item["version"], list_targets(item["findingGroups"])) == (1, [("missingFile", "absent.png")])
